import 'react-native-gesture-handler/jestSetup';

import './fake-phone';
import { cleanUpFakes, resetFakes } from './reset';

jest.mock('../modules/ffmpeg-runner', () => jest.requireActual('./fakes/ffmpeg-runner'));
jest.mock('../modules/route-engine', () => jest.requireActual('./fakes/route-engine'));
// Expo's preset mocks these too, and would hide the fakes.
jest.unmock('expo-file-system');
jest.unmock('expo-file-system/legacy');

beforeEach(resetFakes);
afterAll(cleanUpFakes);

// React takes a stack trace for every element, and Jest would make each a hundred frames deep.
Error.stackTraceLimit = 15;
