package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Advisory lock keys. PostgreSQL scopes them to one database.
const (
	instanceLockKey  int64 = 0x706f7263_0001
	migrationLockKey int64 = 0x706f7263_0002
	// AccessLockKey serialises the transactions that change roles, statuses and invitations.
	AccessLockKey int64 = 0x706f7263_0003
)

const (
	// PostgreSQL releases the lock of a killed instance shortly after its connection closes.
	instanceLockTimeout      = "2s"
	reconnectInterval        = 500 * time.Millisecond
	sqlStateLockNotAvailable = "55P03"
)

// ErrInstanceRunning reports that another process holds the instance lock.
var ErrInstanceRunning = errors.New("another Porchlight instance is serving this database")

// InstanceLock is the advisory lock that allows one server per database.
type InstanceLock struct {
	config     *pgx.ConnConfig
	connection *pgx.Conn
}

// AcquireInstanceLock takes the lock on a connection of its own, or returns ErrInstanceRunning.
func AcquireInstanceLock(ctx context.Context, pool *pgxpool.Pool) (*InstanceLock, error) {
	lock := &InstanceLock{config: pool.Config().ConnConfig}
	lock.config.RuntimeParams["lock_timeout"] = instanceLockTimeout
	if err := lock.acquire(ctx); err != nil {
		return nil, err
	}
	return lock, nil
}

func (l *InstanceLock) acquire(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.config)
	if err != nil {
		return fmt.Errorf("connect for the instance lock: %w", err)
	}
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1)", instanceLockKey); err != nil {
		closeConnection(ctx, connection)
		if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == sqlStateLockNotAvailable {
			return ErrInstanceRunning
		}
		return fmt.Errorf("acquire the instance lock: %w", err)
	}
	l.connection = connection
	return nil
}

// Maintain blocks until ctx ends. Whenever its connection is lost, it takes the lock again and calls
// onReconnect. It returns ErrInstanceRunning when another process took the lock in between.
func (l *InstanceLock) Maintain(ctx context.Context, onReconnect func()) error {
	for {
		// The connection listens on no channel, so the wait ends only with the connection or ctx.
		_, _ = l.connection.WaitForNotification(ctx)
		if ctx.Err() != nil {
			return nil
		}
		closeConnection(ctx, l.connection)
		for err := l.acquire(ctx); err != nil; err = l.acquire(ctx) {
			if errors.Is(err, ErrInstanceRunning) {
				return err
			}
			select {
			case <-ctx.Done():
				return nil
			case <-time.After(reconnectInterval):
			}
		}
		onReconnect()
	}
}

// Release frees the lock. Maintain must have returned.
func (l *InstanceLock) Release(ctx context.Context) { closeConnection(ctx, l.connection) }

// closeConnection ignores the error: the socket closes in every case, which frees its locks.
func closeConnection(ctx context.Context, connection *pgx.Conn) {
	_ = connection.Close(context.WithoutCancel(ctx))
}
