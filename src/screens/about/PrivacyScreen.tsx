import type { ReactElement } from "react";

import { DocumentScreen, type DocumentSection } from "./DocumentScreen";

// docs/privacy.md lists the code that each statement depends on.
const PRIVACY_SECTIONS: DocumentSection[] = [
  {
    heading: "No account, no tracking",
    paragraphs: [
      "Demitasse has no sign-in, ads or analytics. Your projects, notes, bookmarks, progress and conversations are stored on this device, and in its own backups if you have turned those on. The app sends something only when you use one of the features below.",
    ],
  },
  {
    heading: "Running code",
    paragraphs: [
      "When you run a program or check an exercise, its files, arguments and input go to our server. They and the output are held in memory for the run and are gone within a minute of its end. They are never logged.",
    ],
  },
  {
    heading: "The assistant",
    paragraphs: [
      "When you ask a question, the conversation, your language and Java version, and any code you attach go through our server to the AI provider that writes the answer. We ask before the first question, and you can withdraw your consent in Settings.",
      "Our server neither stores nor logs questions or answers. It keeps your question count for the last day you asked, and your time zone offset to reset that count. The provider handles the text under its own terms, so leave out passwords and personal details.",
    ],
  },
  {
    heading: "Reporting an answer",
    paragraphs: [
      "A report emails us the reason you chose and the name of the AI model. The text of the answer is included only if you tick the box for it. Your question is not included, though an answer may quote it.",
    ],
  },
  {
    heading: "Purchases",
    paragraphs: [
      "Apple or Google takes your payment. We do not receive your name, email address or card. Our server checks the receipt with the store, then keeps the purchase's reference, plan, status and end date, and which installations use it.",
    ],
  },
  {
    heading: "Sync",
    paragraphs: [
      "Sync is off until you turn it on. Projects are encrypted on this device with a key that only your devices hold. Our server stores the encrypted data with its ids, sizes and times, and cannot read your code or file names. You can delete the synced copy at any time.",
      "The camera is used only to scan a sync code. No picture is saved or sent.",
    ],
  },
  {
    heading: "Preventing abuse",
    paragraphs: [
      "The app makes up a random token the first time it contacts our server, and sends it with each request. It says nothing about you or your device, and our server keeps only a hash of it. A hash of your network address is kept for up to a day to limit how fast requests arrive. Neither is logged.",
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return <DocumentScreen title="Privacy" sections={PRIVACY_SECTIONS} />;
}
