import 'react-native-gesture-handler/jestSetup';

import './fake-phone';
import { cleanUpFakes, resetFakes } from './reset';

jest.mock('../modules/ffmpeg-runner', () => jest.requireActual('./fakes/ffmpeg-runner'));
// Expo's preset mocks this package too, and would hide the fake.
jest.unmock('expo-file-system');

beforeEach(resetFakes);
afterAll(cleanUpFakes);
