export { CrashScreen as ErrorBoundary } from "../screens/root/CrashScreen";
export { RootLayout as default } from "../screens/root/RootLayout";

// A deep link opens above the tabs, so Back leads to them.
export const unstable_settings = { anchor: "(tabs)" };
