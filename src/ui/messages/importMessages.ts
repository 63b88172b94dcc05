import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/csv/csvFormat';
import type { ImportError, RejectedRow, RowError } from '../../domain/csv/importTypes';
import { MAX_SESSION_MS } from '../../domain/session';
import { HOUR_MS } from '../../domain/timeRange';

const MAX_VALUE_LENGTH = 40;
const EXAMPLE_TIME = '2027-01-31 22:30';

/** Quotes the text of a cell, shortened to MAX_VALUE_LENGTH code points. */
function quoteValue(value: string): string {
  const codePoints = [...value];
  const ellipsis = codePoints.length > MAX_VALUE_LENGTH ? '…' : '';
  return `"${codePoints.slice(0, MAX_VALUE_LENGTH).join('')}${ellipsis}"`;
}

export function getImportErrorMessage(error: ImportError): string {
  switch (error.kind) {
    case 'readFailed':
      return `Couldn't read this file as text. Check that it's downloaded and saved as "CSV UTF-8", then try again.`;
    case 'tooLarge':
      return `This file is over ${MAX_FILE_MEGABYTES} MB, too big for a sleep log. Choose a file exported from this app.`;
    case 'tooManyRows':
      return `This file has more than ${new Intl.NumberFormat('en').format(MAX_ROW_COUNT)} rows. Remove the oldest ones and try again.`;
    case 'empty':
      return 'This file is empty. Export the log again and choose the new file.';
    case 'notText':
      return `This isn't a plain CSV file. It may be a spreadsheet, a picture or UTF-16 text. If it's your sleep log, save it as "CSV UTF-8" and try again.`;
    case 'noHeader':
      return `This doesn't look like a log from this app: it needs columns headed "parent", "start" and "end". Choose a file exported from this app.`;
    case 'noRows':
      return 'This file has column headings but no sleeps. Export the log again from the phone that has them.';
    case 'unbalancedQuote':
      return `Row ${error.rowNumber} has a quotation mark (") that is out of place or never closed. Fix it and try again.`;
    case 'duplicateColumn':
      return `Row ${error.rowNumber} has two columns headed ${quoteValue(error.value)}. Remove or rename one and try again.`;
    case 'undecodableName':
      return `The name ${quoteValue(error.value)} in row ${error.rowNumber} has letters that can't be read, because the file isn't saved as UTF-8. Save it as "CSV UTF-8" and try again.`;
  }
}

function getRowErrorMessage(error: RowError): string {
  const value = 'value' in error ? quoteValue(error.value) : '';
  switch (error.kind) {
    case 'truncated':
      return 'This row is cut short. Fill in its missing columns, or export the log again.';
    case 'missingStart':
      return 'The start is empty. Fill it in, or remove the row.';
    case 'missingEnd':
      return 'There is a duration but no end. Fill in the end, or clear the duration if still asleep.';
    case 'invalidTimestamp':
      return `Couldn't read ${value} as a date and time. Write it like ${EXAMPLE_TIME}.`;
    case 'missingTimeOfDay':
      return `${value} has no time of day. Write it like ${EXAMPLE_TIME}.`;
    case 'ambiguousDate':
      return `${value} could have the day or the month first. Write it year first, like ${EXAMPLE_TIME}.`;
    case 'repeatedLocalTime':
      return `${value} happened twice, because the clocks went back. Import the original export, or add this sleep in Timeline.`;
    case 'skippedLocalTime':
      return `${value} never happened, because the clocks went forward. Correct the time.`;
    case 'unknownParent':
      return error.value === ''
        ? `It doesn't say whose sleep this is. Put A or B in the "parent" column.`
        : `${value} isn't either of your names. Correct the name, or put A or B in the "parent" column.`;
    case 'startInFuture':
      return `The start, ${value}, is in the future. Check the date, and this phone's clock.`;
    case 'endInFuture':
      return `The end, ${value}, is in the future. Check the date, and this phone's clock.`;
    case 'endNotAfterStart':
      return `The end, ${value}, isn't after the start. Check both dates and times.`;
    case 'tooLong':
      return `The end, ${value}, is more than ${MAX_SESSION_MS / HOUR_MS} hours after the start. Check both dates and times.`;
    case 'overlapsStored':
      return `The sleep from ${value} overlaps one already on this phone. To use this row instead, delete that sleep and import again.`;
    case 'overlapsRow':
      return `The sleep from ${value} overlaps the one in row ${error.otherRowNumber}. Correct the times of one of them.`;
  }
}

export function getRejectedRowMessage(row: RejectedRow): string {
  return `Row ${row.rowNumber}: ${getRowErrorMessage(row)}`;
}
