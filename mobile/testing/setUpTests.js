const AsyncStorage = require('@react-native-async-storage/async-storage');
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Responses from the real server update state between a test's steps, where act() cannot wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});
