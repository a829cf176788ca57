export interface KioskTables {
  kioskOnlyPeople: { employeeId: string; since: string };
}
