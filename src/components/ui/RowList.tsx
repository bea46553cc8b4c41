import { FlashList, type FlashListProps } from '@shopify/flash-list'

/** A long list of rows that differ in kind and height. */
export function RowList<Row extends { key: string; kind: string }>(
  props: FlashListProps<Row>,
) {
  return (
    <FlashList
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      // When such rows change, FlashList 2.3 can leave a spare cell on top of
      // a row, or past the end of the list, where it throws.
      maxItemsInRecyclePool={0}
      {...props}
    />
  )
}
