export const validation = {
    required: 'Fill this in to continue',
    tooLong: 'Use {{maxLength}} characters or fewer',
    jerseyNumber: 'Use up to 3 digits',
};
