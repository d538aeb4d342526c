package realtime

import (
	"bufio"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"
)

const (
	readBufferSize = 512
	// The write buffer needs to hold only a control frame; data frames use a coalescing buffer.
	writeBufferSize      = 128
	coalescingBufferSize = 16 << 10
)

var coalescingBuffers = sync.Pool{
	New: func() any { return bufio.NewWriterSize(nil, coalescingBufferSize) },
}

// transport is the connection under a WebSocket. The WebSocket library flushes after every frame;
// transport joins the frames of one batch into one system call, in a buffer that it holds only
// for that batch.
type transport struct {
	net.Conn

	mutex  sync.Mutex
	buffer *bufio.Writer
}

func (t *transport) Write(data []byte) (int, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.buffer != nil {
		return t.buffer.Write(data)
	}
	return deadlineWriter{t.Conn}.Write(data)
}

// deadlineWriter limits each system call to writeTimeout.
type deadlineWriter struct{ net.Conn }

func (w deadlineWriter) Write(data []byte) (int, error) {
	if err := w.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return 0, err
	}
	return w.Conn.Write(data)
}

// coalesceWrites buffers what write writes, and flushes it. Calls must not overlap.
func (t *transport) coalesceWrites(write func() error) error {
	buffer := coalescingBuffers.Get().(*bufio.Writer)
	defer coalescingBuffers.Put(buffer)
	buffer.Reset(deadlineWriter{t.Conn})
	t.mutex.Lock()
	t.buffer = buffer
	t.mutex.Unlock()

	err := write()

	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.buffer = nil
	return errors.Join(err, buffer.Flush())
}

// upgradeWriter hands the WebSocket library a transport with small buffers, in place of the two
// 4 KiB buffers of net/http.
type upgradeWriter struct {
	http.ResponseWriter
	transport *transport
}

func (w *upgradeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	w.transport = &transport{Conn: connection}
	reader := buffers.Reader
	// Keep the original reader when it already holds the client's first frame.
	if reader.Buffered() == 0 {
		reader = bufio.NewReaderSize(w.transport, readBufferSize)
	}
	writer := bufio.NewWriterSize(w.transport, writeBufferSize)
	return w.transport, bufio.NewReadWriter(reader, writer), nil
}
