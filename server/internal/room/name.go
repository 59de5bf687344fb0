package room

import (
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/rivo/uniseg"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const (
	// The name lengths count grapheme clusters.
	maxGuestNameLength = 20
	maxRoomNameLength  = 40
	// maxClusterBytes fits the longest emoji sequence (35 bytes) and bounds stacked marks.
	maxClusterBytes = 64
	// reservedName labels the host's tracks, so no guest may have it.
	reservedName = "Host"
	brailleBlank = '\u2800'
)

// cleanText returns text as valid NFC without control or bidirectional-control characters. Each
// run of white space becomes one space, and none is left at either end.
func cleanText(text string) string {
	printable := strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return character
	}, strings.ToValidUTF8(text, ""))
	return norm.NFC.String(strings.Join(strings.Fields(printable), " "))
}

// normalizeName returns text as a name of 1 to maxLength grapheme clusters.
func normalizeName(text string, maxLength int) (string, error) {
	clusters := splitClusters(cleanText(text))
	start := slices.IndexFunc(clusters, isVisibleCluster)
	if start < 0 {
		return "", reject(CodeNameEmpty, "name has no visible character")
	}
	end := len(clusters)
	for !isVisibleCluster(clusters[end-1]) {
		end--
	}
	clusters = clusters[start:end]

	if len(clusters) > maxLength {
		return "", reject(CodeNameTooLong, "name has %d grapheme clusters, limit=%d", len(clusters), maxLength)
	}
	for _, cluster := range clusters {
		if len(cluster) > maxClusterBytes {
			return "", reject(CodeNameTooLong, "grapheme cluster has %d bytes, limit=%d", len(cluster), maxClusterBytes)
		}
	}
	return strings.TrimSpace(strings.Join(clusters, "")), nil
}

// selectUniqueName returns name, with the lowest free suffix if a guest other than guestID has it.
// Guests who left or were kicked keep their names, since their tracks still show them.
func (state *State) selectUniqueName(name, guestID string) string {
	isTaken := map[string]bool{buildNameKey(reservedName): true}
	for _, guest := range state.guests {
		if guest.ID != guestID {
			isTaken[buildNameKey(guest.Name)] = true
		}
	}
	clusters := splitClusters(name)
	for number := 2; isTaken[buildNameKey(name)]; number++ {
		suffix := " " + strconv.Itoa(number)
		prefix := strings.Join(clusters[:min(len(clusters), maxGuestNameLength-len(suffix))], "")
		name = strings.TrimSpace(prefix) + suffix
	}
	return name
}

// buildNameKey returns equal keys for names that differ only in case, width or hidden characters.
func buildNameKey(name string) string {
	return strings.Map(func(character rune) rune {
		if isIgnorable(character) {
			return -1
		}
		return character
	}, cases.Fold().String(norm.NFKC.String(name)))
}

func splitClusters(text string) []string {
	var clusters []string
	for graphemes := uniseg.NewGraphemes(text); graphemes.Next(); {
		clusters = append(clusters, graphemes.Str())
	}
	return clusters
}

func isVisibleCluster(cluster string) bool {
	return strings.ContainsFunc(cluster, func(character rune) bool {
		return !isIgnorable(character) && !unicode.In(character, unicode.White_Space, unicode.Mark)
	})
}

// isIgnorable reports whether character has no glyph of its own.
func isIgnorable(character rune) bool {
	return character == brailleBlank ||
		unicode.In(character, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}
