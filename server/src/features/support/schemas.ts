import { IDENTITY_METHODS } from '@fuel-card/domain/support';
import Joi from 'joi';
import type { Routes } from '../../http/route.ts';
import type { StaffSupportApi, SupportApi } from './contract.ts';

type Api = SupportApi & StaffSupportApi;

export type SupportRoutes<Name extends keyof Api> = Routes<Pick<Api, Name>>;

export const identityMethodSchema = Joi.string()
  .valid(...IDENTITY_METHODS)
  .required();

/** A recovery code or a request number, with whatever separators were typed. */
export const digitGroupsSchema = Joi.string()
  .max(100)
  .custom((text: string) => text.replace(/\D/g, ''))
  .required();

export const deviceKeySchema = Joi.string().hex().min(32).max(128).required();
