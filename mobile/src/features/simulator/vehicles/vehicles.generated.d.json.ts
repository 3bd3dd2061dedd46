import type { BundledVehicleRecord } from '@fuel-card/domain/vehicle';

/** Sorted by make, model and year. `npm run vehicles:build` writes the file. */
declare const records: BundledVehicleRecord[];

export default records;
