import type { BundledVehicleRecord, VehicleRecord } from '@fuel-card/domain/vehicle';

/** Merges consecutive years that have the same rating. Each model's records must be oldest first. */
export function mergeYears(records: VehicleRecord[]): BundledVehicleRecord[] {
  const mergedRecords: BundledVehicleRecord[] = [];
  const latestByRating = new Map<string, BundledVehicleRecord>();
  for (const record of records) {
    const ratingKey = JSON.stringify({ ...record, year: undefined });
    const latest = latestByRating.get(ratingKey);
    if (latest && (latest.lastYear ?? latest.year) === record.year - 1) {
      latest.lastYear = record.year;
    } else {
      const mergedRecord = { ...record };
      mergedRecords.push(mergedRecord);
      latestByRating.set(ratingKey, mergedRecord);
    }
  }
  return mergedRecords;
}
