export { QuestionBankScreen as default } from "../screens/questions/QuestionBankScreen";
