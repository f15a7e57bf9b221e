export { TermsScreen as default } from "../screens/about/TermsScreen";
