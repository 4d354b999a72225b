import {LIMITS, producerSchema, type Environment, type Producer} from '@trajin/domain';
import * as v from 'valibot';
import {parseVariables} from '../config.ts';
import {createAeatClient, type AeatOrigins} from './aeat/client.ts';
import type {AeatSettings} from './context.ts';

const AEAT_ORIGINS: Record<Environment, AeatOrigins> = {
  test: {personal: 'https://prewww1.aeat.es', seal: 'https://prewww10.aeat.es'},
  production: {personal: 'https://www1.agenciatributaria.gob.es', seal: 'https://www10.agenciatributaria.gob.es'},
};

function createVariableSchema(field: keyof Producer, requirement: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(text => v.is(producerSchema.entries[field], text), requirement),
  );
}

const producerVariablesSchema = v.object({
  PRODUCER_NAME: createVariableSchema('name', `must be one line of at most ${LIMITS.nameLength} characters`),
  PRODUCER_TAX_ID: createVariableSchema('taxId', 'must be a valid Spanish tax ID'),
  PRODUCER_ADDRESS: createVariableSchema('address', `must be text of at most ${LIMITS.addressLength} characters`),
  DECLARATION_DATE: createVariableSchema('signingDate', 'must be a date as YYYY-MM-DD'),
  DECLARATION_PLACE: createVariableSchema(
    'signingPlace',
    `must be one line of at most ${LIMITS.nameLength} characters`,
  ),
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
  return v.parse(producerSchema, {
    name: values.PRODUCER_NAME,
    taxId: values.PRODUCER_TAX_ID,
    address: values.PRODUCER_ADDRESS,
    signingDate: values.DECLARATION_DATE,
    signingPlace: values.DECLARATION_PLACE,
  });
}
