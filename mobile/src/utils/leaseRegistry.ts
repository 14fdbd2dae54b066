/**
 * Returns the function that takes a lease on a connection and returns its release function.
 * `closeConnection` runs after the connection's last lease is released.
 */
export function createLeaseRegistry<Connection>(
  closeConnection: (connection: Connection) => void,
): (connection: Connection) => () => void {
  const leases = new Set<{ connection: Connection }>();

  function closeIfUnused(connection: Connection): void {
    if (![...leases].some((lease) => lease.connection === connection)) closeConnection(connection);
  }

  return function acquireLease(connection) {
    const lease = { connection };
    leases.add(lease);
    return () => {
      leases.delete(lease);
      // React runs the blurred screen's cleanup just before the focused screen's effect.
      queueMicrotask(() => closeIfUnused(connection));
    };
  };
}
