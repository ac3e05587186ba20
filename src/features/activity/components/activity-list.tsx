import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ErrorState } from '@/components/error-state';
import { QueryView } from '@/components/query-view';
import { SCROLL_VIEW_PROPS } from '@/components/screen';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { useDateFormatter, useTimeZone } from '@/hooks/use-date-formatter';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { createThemedStyles, usePalette } from '@/hooks/use-theme';

import { buildListEntries, type ListEntry } from '../day-groups';
import { useActivityPages, type ActivityListQuery } from '../use-activity-pages';
import { ActivityRow } from './activity-row';

type ActivityListProps = {
  query: ActivityListQuery;
  /** Scrolls with the rows, and stays mounted while they load. Its children are 12 apart. */
  header?: ReactNode;
  /** Shown when `query` selects nothing. */
  empty: ReactNode;
  /** Set it to false if `header` already shows the badge. */
  hasOfflineBadge?: boolean;
};

const SKELETON_ROW_COUNT = 6;
const ROW_OVERLAP = 2;

// Anchoring would follow the first row down the list when a filter is removed or a day begins.
const SCROLL_ANCHORING = { disabled: true };

function ListItem({ entry, showsFee }: { entry: ListEntry; showsFee: boolean }): ReactNode {
  const styles = useStyles();
  const { formatRelativeDate } = useDateFormatter();
  if (entry.type === 'day') {
    return (
      <AppText role="heading" aria-level={2} variant="label" tone="quiet" style={styles.day}>
        {formatRelativeDate(entry.startsAt)}
      </AppText>
    );
  }
  return (
    <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
      <ActivityRow activity={entry.activity} showsFee={showsFee} />
    </View>
  );
}

/** It scrolls by itself: put it in a `Screen` with `isScrollable={false}`. */
export function ActivityList({
  query,
  header,
  empty,
  hasOfflineBadge,
}: ActivityListProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const timeZone = useTimeZone();
  const refreshControl = useRefreshControl();
  const { pagesQuery, requestNextPage } = useActivityPages(query);
  const { data, error, hasNextPage, isFetching, fetchNextPage } = pagesQuery;
  const entries = buildListEntries(data?.pages.flatMap((page) => page.items) ?? [], timeZone);

  const skeleton = (
    <>
      <Skeleton width={64} height={14} style={styles.daySkeleton} />
      <SkeletonRows count={SKELETON_ROW_COUNT} />
    </>
  );
  const nextPageState = error ? (
    <ErrorState error={error} onRetry={fetchNextPage} isRetrying={isFetching} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={palette.quiet} style={styles.spinner} />
  );

  return (
    <FlashList
      {...SCROLL_VIEW_PROPS}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => <ListItem entry={item} showsFee={query.filter === 'fees'} />}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <QueryView query={pagesQuery} skeleton={skeleton} hasOfflineBadge={hasOfflineBadge}>
            {() => entries.length === 0 && empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{hasNextPage && nextPageState}</View>}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { gap: SPACING.md },
  footer: { paddingBottom: SPACING.xxl },
  spinner: { marginTop: SPACING.lg },
  day: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  daySkeleton: { marginTop: SPACING.md, marginLeft: SPACING.xs },
  // The rows of a day are separate cells that draw one card. They overlap to hide rounding gaps.
  row: {
    marginBottom: -ROW_OVERLAP,
    paddingBottom: ROW_OVERLAP,
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.xs,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
