import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import licenses from "../../../assets/licenses.json";
import { DocumentScreen } from "./DocumentScreen";

export function LicenseScreen(): ReactElement {
  const { name } = useLocalSearchParams();
  const entry = licenses.find((license) => license.name === name);
  if (!entry) return <Redirect href="/licenses" />;

  const paragraphs = entry.text?.split("\n\n") ?? [
    `${entry.name} is published under the ${entry.license} licence. Its package includes no licence file.`,
  ];
  return <DocumentScreen title={entry.name} sections={[{ heading: entry.license, paragraphs }]} />;
}
