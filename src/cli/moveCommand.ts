import type { Settings } from "../env";
import { move } from "../move/move";
import { printedProgress } from "../move/progress";
import { countFiles } from "./backupCommands";
import { databasePlace, describeDataPlaces, filesPlace } from "./dataPlaces";

export async function moveCommand(settings: Settings): Promise<void> {
  const { rows, files } = await move(settings, printedProgress());
  for (const id of files?.missingFileIds ?? []) {
    console.error(`Left out file ${id}: it is missing from storage.`);
  }
  if (files) console.log(`Moved ${countFiles(files.files)} to ${filesPlace(settings)}`);
  if (rows !== null) {
    console.log(`Moved ${rows.toLocaleString("en")} rows to ${databasePlace(settings)}`);
  }
  console.log(describeDataPlaces(settings));
  console.log("Start the server with the same settings. Devices carry on as they were.");
}
