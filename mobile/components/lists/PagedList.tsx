import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { List } from './List';

interface PagedListProps<Item> {
  label: string;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  query: {
    error?: unknown;
    isFetchingNextPage: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** Looks like a `RowGroup`, but draws only the rows in view and reads on as it is scrolled. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { items, query, renderRow } = props;
  const styles = useStyles();
  const lastId = items?.at(-1)?.id;
  const retry = (): void => void query.refetch();
  const waiting = query.error ? (
    <ErrorState error={query.error} onRetry={retry} />
  ) : (
    <Skeleton heights={[68, 68, 68]} />
  );
  return (
    <>
      {items && query.error ? (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            text={failureOf(query.error).message}
            actions={[{ label: t('common.retry'), onPress: retry }]}
          />
        </View>
      ) : null}
      <List
        // A list that was mounted empty would draw its first rows late, a batch at a time.
        key={items?.length ? 'rows' : 'none'}
        label={props.label}
        items={items ?? []}
        rowHeight={68}
        renderRow={(item, index) => (
          <View
            style={[styles.row, index === 0 && styles.first, item.id === lastId && styles.last]}
          >
            {renderRow(item)}
          </View>
        )}
        onNearLast={() => query.hasNextPage && query.fetchNextPage()}
        header={props.header}
        empty={items ? props.empty : waiting}
        footer={
          <View style={styles.footer}>
            {query.isFetchingNextPage && <Skeleton heights={[68]} />}
          </View>
        }
      />
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  notice: { paddingHorizontal: SIZE.margin, paddingBottom: 8 },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: SIZE.radius, borderTopRightRadius: SIZE.radius },
  last: { borderBottomLeftRadius: SIZE.radius, borderBottomRightRadius: SIZE.radius },
  footer: { paddingTop: 8, paddingBottom: 16 },
}));
