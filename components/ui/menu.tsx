import { type ComponentProps, type ReactNode, useState } from 'react';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { ListGroup, ListRow } from './list';
import { Sheet } from './sheet';

export interface MenuItem {
  title: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): void;
}

interface Props extends Pick<ComponentProps<typeof IconButton>, 'kind' | 'style'> {
  /** Labels the button and heads the sheet. */
  title: string;
  items: MenuItem[];
}

/** A "more" button that opens a sheet of actions. */
export function Menu({ title, items, ...button }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton {...button} icon="ellipsis-horizontal" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ListGroup>
            {items.map((item) => (
              <ListRow
                key={item.title}
                {...item}
                trailing={null}
                onPress={() => {
                  setOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
