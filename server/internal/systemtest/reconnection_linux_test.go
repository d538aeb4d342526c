package systemtest

import (
	"context"
	"fmt"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
)

// BenchmarkReconnection times from 10,000 simultaneous dials to the last session.ready. A client
// that the server closes dials again, as the app does.
func BenchmarkReconnection(b *testing.B) {
	const socketCount = 10_000
	target := newDeployment(b, databasetest.NewURL(b), config.SMTPSecurityNone)
	_, address := target.startServer()
	server := apptest.AttachServer(b, "http://"+address, target.openPool())
	// A device's token is its number. As after an outage, each authentication updates lastSeenAt.
	_, err := server.Pool.Exec(b.Context(), `
		INSERT INTO devices (id, user_id, token_hash, platform, label, created_at, last_seen_at)
		SELECT gen_random_uuid(), $1, sha256(number::text::bytea), 'android', 'Phone', $2, $2
		FROM generate_series(0, $3::integer - 1) AS number`, server.CreateMember("Ben").UserID, time.Now().Add(-time.Hour), socketCount)
	require.NoError(b, err)
	ctx, cancel := context.WithTimeout(b.Context(), waitTimeout)
	defer cancel()

	b.ResetTimer()
	var attemptCount atomic.Int64
	var connections sync.WaitGroup
	for number := range socketCount {
		connections.Go(func() {
			for isReady := false; !isReady && ctx.Err() == nil; attemptCount.Add(1) {
				isReady = openSession(ctx, b, server.URL, strconv.Itoa(number))
			}
		})
	}
	connections.Wait()

	require.NoError(b, ctx.Err())
	fmt.Print("\n\n| Sockets connecting at once | Until all are ready, s | Retries |\n| --- | --- | --- |\n")
	fmt.Printf("| 10,000 | %.2f | %d |\n", b.Elapsed().Seconds(), attemptCount.Load()-socketCount)
}

// openSession leaves a ready socket open until the end of the benchmark.
func openSession(ctx context.Context, b *testing.B, serverURL, token string) (isReady bool) {
	connection, response, err := websocket.Dial(ctx, serverURL+"/socket", nil)
	if err != nil {
		return false
	}
	if response.Body != nil {
		_ = response.Body.Close()
	}
	b.Cleanup(func() { _ = connection.CloseNow() })
	var reply apptest.Frame
	request := apptest.Object{"type": "session.authenticate", "data": apptest.Object{"token": token}}
	return wsjson.Write(ctx, connection, request) == nil && wsjson.Read(ctx, connection, &reply) == nil && reply.Type == "session.ready"
}
