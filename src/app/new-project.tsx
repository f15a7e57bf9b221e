export { NewProjectScreen as default } from "../screens/newProject/NewProjectScreen";
