export const history = {
    title: 'History',
    entry: 'Entry {{seq}}',
    current: 'Current',
    alreadyCurrent: 'The lineup already matches this entry',
    restore: 'Restore to here',
    unknownChange: 'Changed the lineup',
    loadFailed: 'Some earlier changes could not be opened.',
    limit: 'A lineup keeps its last {{limit}} changes.',
};
