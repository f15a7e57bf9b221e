export { NoteScreen as default } from "../../screens/library/NoteScreen";
