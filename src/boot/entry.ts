import 'expo-router/entry';

// Android starts a killed app for its location task with no screen, so no route is loaded. The
// task must be defined all the same, or nothing would stop it.
import '@/device/sensors/location';
