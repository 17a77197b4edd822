import { fakePhone } from '#test/fake-phone';

export const activateKeepAwakeAsync = async (tag) => void fakePhone.awakeTags.add(tag);

export const deactivateKeepAwake = async (tag) => void fakePhone.awakeTags.delete(tag);
