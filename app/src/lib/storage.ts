import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Stored<Value> {
  read: () => Promise<Value>;
  write: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
}

/** One JSON value that outlives the app. */
export function stored<Value>(key: string, whenMissing: Value): Stored<Value> {
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      return text === null ? whenMissing : (JSON.parse(text) as Value);
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
