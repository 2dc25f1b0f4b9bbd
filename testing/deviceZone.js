const { DateTimeFormat } = Intl;

/** Moves Intl, but not `Date`, to a zone. On Hermes the two can disagree in the same way. */
export const moveDeviceTo = (timeZone) =>
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
