import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "./icon";
import { ListRow } from "./list-row";
import { ListSection } from "./list-section";
import { RoundButton } from "./round-button";
import { Sheet } from "./sheet";

export interface MenuAction {
  icon: IconName;
  label: string;
  hint?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps extends Partial<
  Pick<
    ComponentProps<typeof RoundButton>,
    "icon" | "label" | "variant" | "size"
  >
> {
  /** The name of the item that the actions apply to. */
  title: string;
  actions: MenuAction[];
}

/** A round button, three dots by default, that opens a sheet of actions. */
export function ActionMenu({
  title,
  actions,
  ...buttonProps
}: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        variant="plain"
        icon="dots-vertical"
        label={t("common.moreActions", { name: title })}
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListSection>
            {actions.map(({ isDestructive, onPress, ...row }) => (
              <ListRow
                key={row.label}
                {...row}
                tone={isDestructive ? "error" : "accent"}
                accessory={null}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </ListSection>
        </Sheet>
      )}
    </>
  );
}
