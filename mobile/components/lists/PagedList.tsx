import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { SIZE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { SCROLLER } from '@/services/display/scrolling';
import { WINDOWING } from './windowing';

interface PagedListProps<Item> {
  label: string;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  query: {
    error?: unknown;
    isFetching: boolean;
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
      <FlatList
        // A list that was mounted empty would draw its first rows late, a batch at a time.
        key={items?.length ? 'rows' : 'none'}
        role="group"
        aria-label={props.label}
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View
            style={[styles.row, index === 0 && styles.first, item === items?.at(-1) && styles.last]}
          >
            {renderRow(item)}
          </View>
        )}
        initialNumToRender={14}
        {...WINDOWING}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        onEndReachedThreshold={2}
        ListHeaderComponent={props.header}
        ListEmptyComponent={items ? props.empty : waiting}
        ListFooterComponent={
          <View style={styles.footer}>
            {query.hasNextPage && query.isFetching && <Skeleton heights={[68]} />}
          </View>
        }
        style={SCROLLER.frame}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  content: { ...SCROLLER.content, paddingHorizontal: SIZE.margin, paddingTop: 4 },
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
