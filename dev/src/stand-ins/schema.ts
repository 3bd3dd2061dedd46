import type { Database } from '@fuel-card/server/platform/database/connection';

/** The stand-ins keep their records in PostgreSQL, so that restarts and other processes see them. */
export async function createStandInSchema(database: Database): Promise<void> {
  await database.raw(`
    select pg_advisory_xact_lock(hashtext('stand_ins'));
    create schema if not exists stand_ins;
    create table if not exists stand_ins.sms (
      id bigint generated always as identity primary key,
      "to" text not null,
      text text not null
    );
    create table if not exists stand_ins.pushes (
      id bigint generated always as identity primary key,
      "to" text not null,
      title text not null,
      body text not null,
      data jsonb not null
    );
    create table if not exists stand_ins.collections (
      sequence bigint generated always as identity,
      reference text primary key,
      operator_name text not null,
      phone text not null,
      amount bigint not null,
      currency text not null,
      status text not null
    );
    create table if not exists stand_ins.clock_advances (duration_ms bigint not null);
    create table if not exists stand_ins.applied_seeds (name text primary key);`);
}
