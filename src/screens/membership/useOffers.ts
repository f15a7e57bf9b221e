import { useEffect, useState } from "react";

import type { PlanOffer } from "../../services/billing/billingClient";
import { getServices } from "../../services/services";

const OFFERS_TIMEOUT_MS = 20_000;

/** `offers` is empty when the store is unavailable. */
type OffersState = { status: "loading" } | { status: "loaded"; offers: PlanOffer[] };

async function loadOffers(): Promise<PlanOffer[]> {
  try {
    return await getServices().billing.getOffers();
  } catch (error) {
    console.warn("billing.getOffers() rejected", error);
    return [];
  }
}

export function useOffers(): { state: OffersState; reloadOffers: () => void } {
  const [state, setState] = useState<OffersState>({ status: "loading" });

  useEffect(() => {
    if (state.status !== "loading") return;
    let isCurrent = true;
    const timeout = setTimeout(() => setState({ status: "loaded", offers: [] }), OFFERS_TIMEOUT_MS);
    void loadOffers().then((offers) => {
      if (isCurrent) setState({ status: "loaded", offers });
    });
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [state.status]);

  return { state, reloadOffers: () => setState({ status: "loading" }) };
}
