import { resolve } from "node:path";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { Gazetteer } from "@finds/core/places/gazetteer";
import townsFile from "./towns.generated.gz" with { type: "file" };

let loading: Promise<Gazetteer> | undefined;

async function load(): Promise<Gazetteer> {
  // The bundler copies the file and gives its path relative to the bundle.
  const packed = await Bun.file(resolve(import.meta.dir, townsFile)).bytes();
  return JSON.parse((await promisify(gunzip)(packed)).toString()) as Gazetteer;
}

/** Every GeoNames town of 500 inhabitants or more (CC BY 4.0), read on first use. */
export function serverGazetteer(): Promise<Gazetteer> {
  return (loading ??= load());
}
