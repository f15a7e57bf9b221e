import type { CheckoutOutcome } from "../../state/purchases";
import type { Tone } from "../../ui/tones";

type CheckoutMessage = { tone: Tone; title: string; message: string };

export const CHECKOUT_MESSAGES: Record<CheckoutOutcome, CheckoutMessage | null> = {
  purchased: null,
  restored: { tone: "success", title: "Purchases restored", message: "Your plan is up to date." },
  pending: {
    tone: "warning",
    title: "Waiting for approval",
    message: "Your plan starts once the payment is approved. You can close this screen.",
  },
  cancelled: { tone: "neutral", title: "Purchase cancelled", message: "You were not charged." },
  failed: {
    tone: "danger",
    title: "The purchase did not go through",
    message: "Check your connection and payment method, then try again.",
  },
  unverified: {
    tone: "warning",
    title: "Your purchase is not confirmed yet",
    message: "It is safe with the store, so do not buy again. Check your connection and retry.",
  },
  installLimitReached: {
    tone: "warning",
    title: "This plan is on too many devices",
    message: "A device stops counting after 30 days without use. Restore again then.",
  },
  nothingToRestore: {
    tone: "neutral",
    title: "Nothing to restore",
    message: "This store account has no active plan. Check that it is the one you bought with.",
  },
  restoreCancelled: null,
  restoreFailed: {
    tone: "danger",
    title: "Could not restore purchases",
    message: "Check your connection and try again.",
  },
};
