import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { beforeEachTest } from '#test/reset';

beforeEachTest(() => void storage.clear());

export default storage;
