package inspect

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"
)

const (
	// maxOperationCount bounds the boxes and metadata samples that one file makes us visit. Five
	// minutes at 240 frames a second, with one fragment per frame, need about half of it.
	maxOperationCount = 3_000_000
	// fullBoxHeaderSize is the size of the version and flags that start many payloads.
	fullBoxHeaderSize = 4
)

var (
	errInvalidBoxHeader = errors.New("box header is invalid")
	zeroBytes           [64 << 10]byte
)

// EditableFile is a file that is modified in place.
type EditableFile interface {
	io.ReaderAt
	io.WriterAt
}

// box is the position of an ISO base media box. The zero value is a missing, empty box.
type box struct {
	name          string
	offset        int64
	payloadOffset int64
	endOffset     int64
}

// boxFile reads and overwrites boxes in constant memory. It never moves a byte, so the sample
// offsets in the file stay valid.
type boxFile struct {
	file           EditableFile
	size           int64
	operationCount int
	zeroedBytes    int64
}

func (f *boxFile) getRoot() box { return box{endOffset: f.size} }

func (f *boxFile) countOperation() error {
	if f.operationCount++; f.operationCount > maxOperationCount {
		return fmt.Errorf("file has more than %d boxes and samples", maxOperationCount)
	}
	return nil
}

func (f *boxFile) openPayload(target box) *io.SectionReader {
	return io.NewSectionReader(f.file, target.payloadOffset, target.endOffset-target.payloadOffset)
}

// visitChildren calls visit for each child of parent. Trailing bytes that form no box, such as a
// vendor's trailer or QuickTime's terminator, are visited as a box with an empty name.
func (f *boxFile) visitChildren(parent box, visit func(child box) error) error {
	reader := io.NewSectionReader(f.file, 0, parent.endOffset)
	for offset := parent.payloadOffset; offset < parent.endOffset; {
		if err := f.countOperation(); err != nil {
			return err
		}
		child, err := readBoxHeader(reader, offset)
		if errors.Is(err, errInvalidBoxHeader) && !slices.Contains(retainedChildren[parent.name], child.name) {
			child = box{offset: offset, payloadOffset: offset, endOffset: parent.endOffset}
		} else if err != nil {
			return fmt.Errorf("read box %q at offset %d: %w", child.name, offset, err)
		}
		if err := visit(child); err != nil {
			return err
		}
		offset = child.endOffset
	}
	return nil
}

func readBoxHeader(reader *io.SectionReader, offset int64) (box, error) {
	if _, err := reader.Seek(offset, io.SeekStart); err != nil {
		return box{}, err
	}
	header, err := mp4.ReadBoxInfo(reader)
	if isFileSystemError(err) {
		return box{}, err
	}
	if err != nil {
		return box{}, errInvalidBoxHeader
	}
	name := string(header.Type[:])
	if header.Size < header.HeaderSize || header.Size > uint64(reader.Size()-offset) {
		return box{name: name}, errInvalidBoxHeader
	}
	return box{
		name:          name,
		offset:        offset,
		payloadOffset: offset + int64(header.HeaderSize),
		endOffset:     offset + int64(header.Size),
	}, nil
}

// unmarshalBox parses a box of fixed size. Tables are read through fieldReader instead, because
// go-mp4 loads as many entries as a table declares.
func (f *boxFile) unmarshalBox(source box, destination mp4.IBox) error {
	payload := f.openPayload(source)
	if _, err := mp4.Unmarshal(payload, uint64(payload.Size()), destination, mp4.Context{}); err != nil {
		return fmt.Errorf("parse box %q: %w", source.name, err)
	}
	return nil
}

// eraseBox turns target into a free box of zeros.
func (f *boxFile) eraseBox(target box) error {
	size := target.endOffset - target.offset
	if err := f.zeroRange(target.offset, size); err != nil || size < mp4.SmallHeaderSize {
		return err
	}
	header := mp4.EncodeBoxInfo(&mp4.BoxInfo{Type: mp4.BoxTypeFree(), Size: uint64(size)})
	_, err := f.file.WriteAt(header, target.offset)
	return err
}

func (f *boxFile) zeroRange(offset, length int64) error {
	if offset < 0 || length > f.size-offset {
		return fmt.Errorf("range of %d bytes at offset %d is outside the file", length, offset)
	}
	// Only overlapping samples can add up to this total.
	if f.zeroedBytes += length; f.zeroedBytes > 2*f.size {
		return errors.New("metadata samples overlap")
	}
	for length > 0 {
		writtenBytes, err := f.file.WriteAt(zeroBytes[:min(length, int64(len(zeroBytes)))], offset)
		if err != nil {
			return err
		}
		offset += int64(writtenBytes)
		length -= int64(writtenBytes)
	}
	return nil
}

// fieldReader reads big-endian fields. After a failure it returns zeros and keeps the error.
type fieldReader struct {
	reader *bufio.Reader
	buffer [4]byte
	err    error
}

// openFields returns a reader at the first field of source, and the box's version and flags.
func (f *boxFile) openFields(source box) (fields *fieldReader, versionAndFlags uint32) {
	fields = &fieldReader{reader: bufio.NewReaderSize(f.openPayload(source), 512)}
	return fields, fields.readUint32()
}

func (r *fieldReader) readUint32() uint32 {
	if r.err == nil {
		_, r.err = io.ReadFull(r.reader, r.buffer[:])
	}
	if r.err != nil {
		return 0
	}
	return binary.BigEndian.Uint32(r.buffer[:])
}

// readOptional returns defaultValue, and reads nothing, when the field is absent.
func (r *fieldReader) readOptional(isPresent bool, defaultValue uint32) uint32 {
	if isPresent {
		return r.readUint32()
	}
	return defaultValue
}
