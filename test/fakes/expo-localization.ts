import { fakePhone } from '#test/fake-phone';

export const getLocales = () => [{ languageTag: 'en', regionCode: fakePhone.region }];
