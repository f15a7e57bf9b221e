import { type ReactElement, useState } from "react";

import { ListRow } from "../ListRow";
import { ListSection } from "../ListSection";
import { Sheet } from "../Sheet";
import type { MenuAction } from "./dialogs";

type MenuSheetProps = { title: string; actions: MenuAction[] };

export function MenuSheet({ title, actions }: MenuSheetProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
      <ListSection>
        {actions.map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            {...row}
            title={label}
            onPress={() => {
              // A second tap can land while the sheet slides out.
              if (!isOpen) return;
              setIsOpen(false);
              onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
