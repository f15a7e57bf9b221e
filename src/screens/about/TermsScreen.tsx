import type { ReactElement } from "react";

import {
  FREE_DAILY_QUESTION_LIMIT,
  FREE_DAILY_RUN_LIMIT,
  FREE_PROJECT_LIMIT,
  MEMBER_DAILY_QUESTION_LIMIT,
} from "../../domain/limits";
import { DocumentScreen, type DocumentSection } from "./DocumentScreen";

const TERMS_SECTIONS: DocumentSection[] = [
  {
    heading: "Your code is yours",
    paragraphs: [
      "You keep all rights to what you write. We use it only to run it, answer your questions about it and sync it, when you ask. You may use the samples and templates in your own programs.",
    ],
  },
  {
    heading: "Free use and membership",
    paragraphs: [
      `The free plan includes ${FREE_DAILY_RUN_LIMIT} runs and ${FREE_DAILY_QUESTION_LIMIT} assistant questions a day, and ${FREE_PROJECT_LIMIT} projects. Editing and lessons are never limited.`,
      `Members have unlimited runs and projects, and a fair-use limit of ${MEMBER_DAILY_QUESTION_LIMIT} questions a day. A plan works on up to 10 devices that use the store account it was bought with. When a plan ends, all your projects stay and can still be edited.`,
    ],
  },
  {
    heading: "Payment and renewal",
    paragraphs: [
      "The App Store or Google Play charges you when you confirm a purchase. Monthly and yearly plans renew automatically unless you cancel at least 24 hours before the renewal date. Cancel in your store account: deleting the app does not cancel a plan. After cancelling, you remain a member until the paid period ends.",
      "The lifetime plan is one payment and lasts for as long as Demitasse is offered. Refunds are handled by the store under its own rules, and a refund ends the plan.",
    ],
  },
  {
    heading: "Fair use",
    paragraphs: [
      "Programs run with limits on time, memory and output, and without internet access. Do not use Demitasse to break the law, to attack or overload the service, or to send it automated requests. We may slow down or refuse such requests.",
    ],
  },
  {
    heading: "Assistant answers",
    paragraphs: [
      "Answers are written by an AI model and can be wrong. Run the code and check it before you rely on it, and follow your course's rules on using AI.",
    ],
  },
  {
    heading: "Availability",
    paragraphs: [
      "Running code, the assistant and sync need a connection and may at times be unavailable. Demitasse is provided as it is, without warranty, so export any work you cannot afford to lose. Nothing here limits your rights under consumer law.",
      "The terms of the store you got the app from also apply, including Apple's standard licence agreement on the App Store. For help, use the support contact on the app's store page.",
    ],
  },
];

export function TermsScreen(): ReactElement {
  return <DocumentScreen title="Terms" sections={TERMS_SECTIONS} />;
}
