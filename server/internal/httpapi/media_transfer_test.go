package httpapi

import (
	"io"
	"net"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// connectSlowPeer returns a connection whose peer calls transferByte once a minute for an hour of
// synctest's virtual time, and then stalls.
func connectSlowPeer(t *testing.T, transferByte func(net.Conn, []byte) (int, error)) net.Conn {
	connection, peer := net.Pipe()
	t.Cleanup(func() { require.NoError(t, peer.Close()) })
	go func() {
		for range 60 {
			<-time.After(time.Minute)
			if _, err := transferByte(peer, []byte{0}); err != nil {
				return
			}
		}
	}()
	return connection
}

func TestUploadTimesOutOnlyAfterItStopsMakingProgress(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection, startTime := connectSlowPeer(t, net.Conn.Write), time.Now()

		content, err := io.ReadAll(idleTimeoutReader{reader: connection, connection: connection})

		require.ErrorIs(t, err, os.ErrDeadlineExceeded)
		require.Len(t, content, 60)
		require.Equal(t, 62*time.Minute, time.Since(startTime))
	})
}

func TestDownloadTimesOutOnlyAfterItStopsMakingProgress(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection, startTime := connectSlowPeer(t, net.Conn.Read), time.Now()
		writer := idleTimeoutWriter{writer: connection, connection: connection}

		var err error
		for err == nil {
			_, err = writer.Write([]byte{0})
		}

		require.ErrorIs(t, err, os.ErrDeadlineExceeded)
		require.Equal(t, 62*time.Minute, time.Since(startTime))
	})
}
