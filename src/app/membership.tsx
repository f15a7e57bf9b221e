export { MembershipScreen as default } from "../screens/membership/MembershipScreen";
