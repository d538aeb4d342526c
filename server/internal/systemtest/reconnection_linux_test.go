package systemtest

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database/databasetest"
)

// BenchmarkReconnection times from 10,000 simultaneous dials to the last session.ready.
func BenchmarkReconnection(b *testing.B) {
	const socketCount = 10_000
	target := newDeployment(b, databasetest.NewURL(b), config.SMTPSecurityNone)
	_, address := target.startServer()
	server := apptest.AttachServer(b, "http://"+address, target.openPool())
	// After an outage, each authentication also updates the device's lastSeenAt.
	server.Clock.Advance(-time.Hour)
	member := server.CreateMember("Ben")
	devices := make([]*apptest.Client, socketCount)
	for index := range devices {
		devices[index] = server.CreateDevice(member)
	}

	b.ResetTimer()
	var connections sync.WaitGroup
	for _, device := range devices {
		connections.Go(func() { device.OpenSocket() })
	}
	connections.Wait()

	require.False(b, b.Failed())
	fmt.Printf("\n\n| Sockets connecting at once | Until all are ready, s |\n| --- | --- |\n| %d | %.2f |\n", socketCount, b.Elapsed().Seconds())
}
