export { LicenseListScreen as default } from "../screens/about/LicenseListScreen";
