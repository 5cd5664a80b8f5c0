/** Removes `item` from `selection`, or appends it, so that the result stays in selection order. */
export function toggleItem<Item>(selection: Item[], item: Item): Item[] {
    return selection.includes(item) ? selection.filter((selectedItem) => selectedItem !== item) : [...selection, item];
}
