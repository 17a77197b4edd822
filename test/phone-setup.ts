import 'react-native-gesture-handler/jestSetup';

import { resetFakes } from './reset';

beforeEach(resetFakes);
