import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { ApiError } from '@common/api/api-error';
import { assetSchema, networkSchema, type Asset } from '@common/api/assets.api';
import { addressSchema } from '@common/api/fields';
import { CASH_DECIMALS, CASH_SYMBOL } from '@common/money';

import { SettingsError } from './settings';

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const draftCatalogueSchema = z.object({
  network: networkSchema,
  assets: z
    // A misspelt `priceFeedAddress` would otherwise leave the asset out of the immutable oracle.
    .array(z.strictObject(assetSchema.shape))
    .max(500)
    .refine(
      (assets) =>
        assets.some(
          ({ symbol, decimals, tradable }) =>
            symbol === CASH_SYMBOL && decimals === CASH_DECIMALS && !tradable,
        ),
      `must list ${CASH_SYMBOL} with decimals ${CASH_DECIMALS} and tradable false`,
    )
    .refine(
      (assets) => hasUniqueValues(assets.map((asset) => asset.symbol)),
      'must not repeat a symbol',
    )
    .refine(
      (assets) => hasUniqueValues(assets.map((asset) => asset.tokenAddress.toLowerCase())),
      'must not repeat a tokenAddress',
    ),
});

const catalogueSchema = draftCatalogueSchema.extend({
  contracts: z.object({
    factoryAddress: addressSchema,
    implementationAddress: addressSchema,
    deploymentBlock: z.int().nonnegative(),
  }),
});

/** The catalogue before its contracts are deployed. */
export type DraftCatalogue = z.infer<typeof draftCatalogueSchema>;

/** The operator's data: the network, the deployed contracts and the listed assets. */
export type Catalogue = z.infer<typeof catalogueSchema>;

async function readCatalogueFile<Data>(path: string, schema: z.ZodType<Data>): Promise<Data> {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SettingsError(`Cannot read the catalogue at CATALOGUE_PATH=${path}:\n${reason}`);
  }
}

export function readCatalogue(path: string): Promise<Catalogue> {
  return readCatalogueFile(path, catalogueSchema);
}

export function readDraftCatalogue(path: string): Promise<DraftCatalogue> {
  return readCatalogueFile(path, draftCatalogueSchema);
}

export function getAsset(catalogue: Catalogue, symbol: string): Asset {
  const asset = catalogue.assets.find((candidate) => candidate.symbol === symbol);
  if (!asset) throw new ApiError('invalid', `${symbol} is not a supported asset.`, 'symbol');
  return asset;
}
