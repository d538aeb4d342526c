package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/coder/websocket"
	"golang.org/x/sync/semaphore"

	"porchlight/server/api"
	"porchlight/server/internal/session"
)

const (
	// A client that falls further behind is disconnected, and catches up through the changes route.
	maxQueuedBytes = 2 << 20
	writeTimeout   = 30 * time.Second
	// The reader stops at this many unanswered sends, which applies backpressure to the client.
	maxPipelinedSends = 32
)

// socket is one WebSocket with its send queue. A writer goroutine exists only while the queue
// holds frames, so an idle socket costs one goroutine: its reader.
type socket struct {
	connection *websocket.Conn
	transport  *transport
	// caller is set before the socket is registered with the hub.
	caller session.Caller
	// token and authenticatedAt belong to the reader goroutine.
	token           string
	authenticatedAt time.Time
	// sendSlots has one unit acquired for each message.send that has no reply yet.
	sendSlots *semaphore.Weighted

	mutex       sync.Mutex
	queue       [][]byte
	queuedBytes int
	writing     bool
	// closeStatus is zero while the socket is open.
	closeStatus websocket.StatusCode
}

// waitForSends returns once every earlier message.send has its reply.
func (s *socket) waitForSends() {
	_ = s.sendSlots.Acquire(context.Background(), maxPipelinedSends) // Only a context can make it fail.
	s.sendSlots.Release(maxPipelinedSends)
}

func (s *socket) send(frame any) { s.enqueue(encodeFrame(frame)) }

func (s *socket) enqueue(payloads ...[]byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeStatus != 0 || len(payloads) == 0 {
		return
	}
	for _, payload := range payloads {
		s.queuedBytes += len(payload)
	}
	if s.queuedBytes > maxQueuedBytes {
		s.queue, s.closeStatus = nil, websocket.StatusTryAgainLater
		// Closing the transport also interrupts the blocked writer.
		_ = s.transport.Close()
		return
	}
	s.queue = append(s.queue, payloads...)
	s.startWriterLocked()
}

// close sends the queued frames and then a close frame with status. The first status wins.
func (s *socket) close(status websocket.StatusCode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeStatus == 0 {
		s.closeStatus = status
		s.startWriterLocked()
	}
}

// endSession replaces the queued frames with device.revoked and closes with 4401.
func (s *socket) endSession() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeStatus == 0 {
		s.queue = [][]byte{encodeFrame(BuildSignal(api.SignalFrameTypeDeviceRevoked))}
		s.closeStatus = StatusSessionEnded
		s.startWriterLocked()
	}
}

func (s *socket) isOpen() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.closeStatus == 0
}

func (s *socket) startWriterLocked() {
	if !s.writing {
		s.writing = true
		go s.drainQueue()
	}
}

func (s *socket) drainQueue() {
	for {
		payloads, closeStatus := s.takeQueue()
		if len(payloads) == 0 {
			if closeStatus != 0 {
				// The connection is closed whether or not the client completes the handshake.
				_ = s.connection.Close(closeStatus, "")
			}
			return
		}
		if err := s.writeFrames(payloads); err != nil {
			s.close(websocket.StatusGoingAway)
			_ = s.connection.CloseNow()
			return
		}
	}
}

// takeQueue empties the queue. An empty result ends the writer.
func (s *socket) takeQueue() ([][]byte, websocket.StatusCode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	payloads := s.queue
	s.queue, s.queuedBytes, s.writing = nil, 0, len(payloads) > 0
	return payloads, s.closeStatus
}

func (s *socket) writeFrames(payloads [][]byte) error {
	return s.transport.coalesceWrites(func() error {
		for _, payload := range payloads {
			if err := s.connection.Write(context.Background(), websocket.MessageText, payload); err != nil {
				return err
			}
		}
		return nil
	})
}
