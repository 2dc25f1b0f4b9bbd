// Prints one JSON line for each file: what the Import screen would show with no games stored.
import { readFileSync } from 'node:fs';
import { MAX_IMPORT_MB, MEGABYTE } from '@/domain/limits';
import { reasonFor, Refusal } from '@/domain/refusal';
import { prefersDayFirst, readFile, readTableRows } from '@/features/import/readers/readers';
import { previewLines, startsTicked } from '@/features/import/utils/preview';

const WITH_MONEY = '--fees';
const withMoney = process.argv.includes(WITH_MONEY);

function previewOf(path: string) {
  const bytes = readFileSync(path);
  if (bytes.length > MAX_IMPORT_MB * MEGABYTE)
    throw new Refusal(`This file is larger than the limit of ${MAX_IMPORT_MB} MB.`);
  const source = readFile(bytes);
  const { rows, warning } =
    'calendar' in source
      ? source.calendar
      : readTableRows(source.table, {
          columns: source.table.guessedColumns,
          dayFirst: prefersDayFirst(),
          withMoney,
        });

  return {
    rows: previewLines(rows, []).map((line) => {
      const { startAt, homeTeam, awayTeam, location, assignmentLevel, objection, remarks, sport, money } =
        line.row;
      return {
        startAt,
        homeTeam,
        awayTeam,
        location,
        assignmentLevel,
        sport,
        ...money,
        ticked: startsTicked(line),
        reason: line.standing === 'waiting' ? 'Left for the next import' : objection,
        remarks: remarks.length > 0 ? remarks : undefined,
      };
    }),
    warning,
  };
}

const paths = process.argv.slice(2).filter((argument) => argument !== WITH_MONEY);
if (paths.length === 0) {
  console.error('Usage: npm run -s import:preview -- [--fees] FILE...');
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    console.log(JSON.stringify(previewOf(path)));
  } catch (error) {
    console.log(JSON.stringify({ error: reasonFor(error, String(error)) }));
  }
}
