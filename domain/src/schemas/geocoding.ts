import * as v from 'valibot';
import {addressSchema} from './fields.ts';

export const addressQuerySchema = v.object({q: addressSchema});

const addressMatchSchema = v.object({label: v.string(), lat: v.number(), lng: v.number()});
export type AddressMatch = v.InferOutput<typeof addressMatchSchema>;

/** The best match comes first. */
export const addressResponseSchema = v.object({matches: v.array(addressMatchSchema)});
export type AddressResponse = v.InferOutput<typeof addressResponseSchema>;
