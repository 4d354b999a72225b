import {errors, type Adapter} from 'oidc-provider';
import {Op} from 'sequelize';
import type {Database} from '../database/database.ts';
import {hashToken} from './hashToken.ts';

const NO_STORAGE: Adapter = {
  async upsert() {},
  async find() {},
  async findByUid() {},
  async findByUserCode() {},
  async consume() {},
  async destroy() {},
  async revokeByGrantId() {},
};

/** Returns the storage for the oidc-provider model named `model`. */
export function createOidcAdapter(database: Database, model: string): Adapter {
  switch (model) {
    case 'Session':
      // Tablets are shared, so the browser keeps no session and every sign-in requires a password.
      return NO_STORAGE;
    case 'Grant':
      return createGrantAdapter(database);
    case 'RefreshToken':
      return {...createPayloadAdapter(database, model), consume: id => deleteSupersededTokens(database, id)};
    default:
      return createPayloadAdapter(database, model);
  }
}

function createGrantAdapter({grants}: Database): Adapter {
  return {
    ...NO_STORAGE,
    async upsert(id, payload) {
      await grants.create({id, accountId: payload.accountId!, installationIds: [], payload});
    },
    async find(id) {
      return (await grants.findByPk(id))?.payload;
    },
    async destroy(id) {
      await grants.destroy({where: {id}});
    },
  };
}

function createPayloadAdapter({oidcPayloads}: Database, model: string): Adapter {
  return {
    ...NO_STORAGE,
    async upsert(id, payload) {
      await oidcPayloads.upsert({
        model,
        idHash: hashToken(id),
        grantId: payload.grantId ?? null,
        rotationCount: payload.rotations ?? 0,
        // `jti` is the token itself.
        payload: {...payload, jti: undefined},
        expiresAt: new Date(payload.exp! * 1000),
        isConsumed: false,
      });
    },
    async find(id) {
      const row = await oidcPayloads.findOne({where: {model, idHash: hashToken(id), expiresAt: {[Op.gt]: new Date()}}});
      return row ? {...row.payload, jti: id, consumed: row.isConsumed} : undefined;
    },
    async consume(id) {
      const where = {model, idHash: hashToken(id), isConsumed: false};
      const [updatedCount] = await oidcPayloads.update({isConsumed: true}, {where});
      if (updatedCount === 0) {
        throw new errors.InvalidGrant(`${model} was consumed by a concurrent request`);
      }
    },
    async destroy(id) {
      await oidcPayloads.destroy({where: {model, idHash: hashToken(id)}});
    },
    async revokeByGrantId(grantId) {
      await oidcPayloads.destroy({where: {model, grantId}});
    },
  };
}

/**
 * Runs in place of consuming `refreshToken`. The token stays valid until a successor is used, so a device whose
 * response was lost can send it again. Its predecessor, and the siblings from such lost responses, end here.
 */
async function deleteSupersededTokens({sequelize}: Database, refreshToken: string): Promise<void> {
  await sequelize.query(
    `DELETE FROM oidc_payloads AS superseded USING oidc_payloads AS used
     WHERE used.model = 'RefreshToken' AND used.id_hash = $1
       AND superseded.model = used.model AND superseded.grant_id = used.grant_id
       AND superseded.id_hash <> used.id_hash AND superseded.rotation_count <= used.rotation_count`,
    {bind: [hashToken(refreshToken)]},
  );
}
