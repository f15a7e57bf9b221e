export { LicenseScreen as default } from "../screens/about/LicenseScreen";
