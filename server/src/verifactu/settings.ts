import {producerSchema, type Environment, type Producer} from '@trajin/domain';
import * as v from 'valibot';
import {parseVariables} from '../config.ts';
import {createAeatClient, type AeatOrigins} from './aeat/client.ts';
import type {AeatSettings} from './context.ts';

const AEAT_ORIGINS: Record<Environment, AeatOrigins> = {
  test: {personal: 'https://prewww1.aeat.es', seal: 'https://prewww10.aeat.es'},
  production: {personal: 'https://www1.agenciatributaria.gob.es', seal: 'https://www10.agenciatributaria.gob.es'},
};

const producerVariablesSchema = v.object({
  PRODUCER_NAME: producerSchema.entries.name,
  PRODUCER_TAX_ID: producerSchema.entries.taxId,
  PRODUCER_ADDRESS: producerSchema.entries.address,
  DECLARATION_DATE: producerSchema.entries.signingDate,
  DECLARATION_PLACE: producerSchema.entries.signingPlace,
});

/** Throws ConfigError if a producer variable is missing or invalid. Only `test` can leave all of them unset. */
export function readAeatSettings(variables: NodeJS.ProcessEnv, environment: Environment): AeatSettings {
  const hasProducerVariables = Object.keys(producerVariablesSchema.entries).some(name => variables[name]);
  return {
    client: createAeatClient({origins: AEAT_ORIGINS[environment]}),
    producer: hasProducerVariables || environment === 'production' ? readProducer(variables) : null,
  };
}

function readProducer(variables: NodeJS.ProcessEnv): Producer {
  const values = parseVariables(producerVariablesSchema, variables);
  return {
    name: values.PRODUCER_NAME,
    taxId: values.PRODUCER_TAX_ID,
    address: values.PRODUCER_ADDRESS,
    signingDate: values.DECLARATION_DATE,
    signingPlace: values.DECLARATION_PLACE,
  };
}
