import { MODES } from '@qr-tag/core/model';
import type { Mode, Tag, Visibility } from '@qr-tag/core/model';
import { gridOf, isTicked, tickedModes } from '@qr-tag/core/visibility';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { useOpenForm } from '@/context/TagFormContext';
import { t } from '@/locales';
import { useAppSelector } from '@/store/hooks';
import { selectTags } from '@/store/tags';
import { tagNames } from '@/utils/tag-summary';
import { wordList } from '@/utils/word-list';
import { AddressDialog } from './AddressDialog';

/** Tags with the same switches share one choice, which keeps the list short for any number. */
function gridsInUse(tags: Tag[], exceptId: string | null): { grid: Visibility; tags: Tag[] }[] {
  const groups = new Map<string, { grid: Visibility; tags: Tag[] }>();
  for (const tag of tags) {
    const grid = tag.visibility;
    if (tag.id === exceptId || MODES.every((mode) => grid[mode].length === 0)) continue;
    const key = JSON.stringify(grid);
    const group = groups.get(key) ?? { grid, tags: [] };
    group.tags.push(tag);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** A hook of its own, so that a change to the form does not go through every tag again. */
function useGridsInUse(exceptId: string | null): ReturnType<typeof gridsInUse> {
  const tags = useAppSelector(selectTags);
  return gridsInUse(tags, exceptId);
}

function describeGrid(grid: Visibility): string {
  const lines = MODES.filter((mode) => grid[mode].length > 0).map((mode) =>
    t('editor.copy.line', {
      mode: t(`tags.mode.${mode}`),
      channels: wordList(grid[mode].map((channel) => t(`editor.shown.${channel}`))),
    }),
  );
  return lines.join('\n');
}

/** Sets the grid as another tag has it. */
export function CopyVisibility() {
  const { values, editing, change } = useOpenForm();
  const choices = useGridsInUse(editing.tagId);
  const [open, setOpen] = useState(false);
  const [[askingFor, ...askNext], setModesToAsk] = useState<Mode[]>([]);
  if (choices.length === 0) return null;

  const askThenClose = (modes: Mode[]): void => {
    setModesToAsk(modes);
    setOpen(modes.length > 0);
  };
  const copy = (grid: Visibility): void => {
    const unconfirmed = tickedModes(grid, 'address').filter(
      (mode) => !isTicked(values.visibility, { mode, channel: 'address' }),
    );
    const visibility = gridOf(
      (cell) =>
        isTicked(grid, cell) && !(cell.channel === 'address' && unconfirmed.includes(cell.mode)),
    );
    change(() => ({ visibility }));
    askThenClose(unconfirmed);
  };
  const title = t('editor.copy.title');
  return (
    <>
      <RowGroup>
        <Row
          icon="content-copy"
          label={title}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
        />
      </RowGroup>
      {open && (
        <Sheet title={title} onClose={() => askThenClose([])}>
          <RowGroup>
            {choices.map(({ grid, tags }) => (
              <Row
                key={JSON.stringify(grid)}
                label={tagNames(tags)}
                detail={describeGrid(grid)}
                onPress={() => copy(grid)}
              />
            ))}
          </RowGroup>
          {askingFor && (
            <AddressDialog key={askingFor} mode={askingFor} onClose={() => askThenClose(askNext)} />
          )}
        </Sheet>
      )}
    </>
  );
}
