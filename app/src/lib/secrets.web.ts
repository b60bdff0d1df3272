// A browser has no keychain. This is its local storage, which all tabs share.
export { default as secrets } from '@react-native-async-storage/async-storage';
