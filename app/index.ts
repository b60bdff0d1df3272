import '@expo/metro-runtime';
// Before the router: the system may load this bundle only to run a background task.
import './src/wiring';
import 'expo-router/entry';
